export { default } from "@/settings/components/ConnectScreen";
