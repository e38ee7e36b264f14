import type { ComponentType, ReactNode } from "react";
import type { RefreshControlProps, SwitchProps } from "react-native";
import type { MapCanvasProps, Position } from "@/services/mapTypes";

export type AppearanceSetting = "system" | "light" | "dark";

export type Confirmation = { title: string; message: string; confirmLabel: string };

export type DatePickerProps = {
  label: string;
  value: Date;
  mode: "date" | "datetime";
  accentColor: string;
  onChange: (value: Date) => void;
  /** The formatted value, for a platform whose picker is a dialog. */
  children: ReactNode;
};

export type FileDownload = {
  url: string;
  headers: Record<string, string>;
  /** Relative to the export directory. */
  path: string;
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
};

export type FileService = {
  /** Leaves no file at `path` unless the download is complete. */
  downloadFile: (download: FileDownload) => Promise<void>;
  shareFile: (path: string) => Promise<void>;
  deleteFile: (path: string) => void;
};

export type LocationService = {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  getPosition: () => Promise<Position>;
  watchPosition: (listener: (position: Position) => void) => Promise<{ remove: () => void }>;
};

export type NotificationService = {
  /** Requests permission and schedules the background check. Returns false on refusal. */
  startChecks: () => Promise<boolean>;
  stopChecks: () => Promise<void>;
  showNotification: (content: { title: string; body: string }) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the cleanup function. */
  watchTaps: (listener: () => void) => () => void;
};

/** Everything that the app needs from its platform. The entry point provides it. */
export type Services = {
  defaultServerUrl: string | undefined;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** Null when the build has no Google Maps key. */
  MapCanvas: ComponentType<MapCanvasProps> | null;
  DatePicker: ComponentType<DatePickerProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
  Switch: ComponentType<SwitchProps>;
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  shareText: (text: string) => Promise<void>;
  openChartApp: (position: Position, title: string) => Promise<void>;
  /** Applies the setting to system controls such as dialogs and keyboards. */
  setSystemAppearance: (appearance: AppearanceSetting) => void;
  secureStorage: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
  };
  files: FileService;
  location: LocationService;
  notifications: NotificationService;
};
