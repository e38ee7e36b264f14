export { default } from "@/fleet/components/FleetScreen";
