export { default } from "@/settings/components/ServerForm";
