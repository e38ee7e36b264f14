import type { components, paths } from "@/api/schema";

type Schemas = components["schemas"];

export type Alert = Schemas["Alert"];
export type AlertRules = Schemas["AlertRules"];
export type Buoy = Schemas["Buoy"];
export type BuoyAnnotation = Schemas["BuoyAnnotation"];
export type BuoyInput = Schemas["BuoyInput"];
export type ErrorBody = Schemas["ErrorBody"];
export type ExportQuery = paths["/export.csv"]["get"]["parameters"]["query"];
export type Fix = Schemas["Fix"];
export type HealthTimeline = Schemas["HealthTimeline"];
export type ParameterName = Schemas["ParameterName"];
export type NumericParameterName = Exclude<ParameterName, "health">;
export type ProblemGroup = Schemas["ProblemGroup"];
export type Source = Schemas["Source"];
export type SourceInput = Schemas["SourceInput"];
export type SyncRequest = Schemas["SyncRequest"];
export type SystemStartEvent = Schemas["SystemStartEvent"];
export type TeamSettings = Schemas["TeamSettings"];
export type Trend = Schemas["Trend"];
export type TrendPoint = Schemas["TrendPoint"];
