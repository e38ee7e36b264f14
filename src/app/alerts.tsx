export { default } from "@/alerts/components/AlertsScreen";
