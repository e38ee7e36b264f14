export { default } from "@/settings/components/AboutScreen";
