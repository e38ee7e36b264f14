export { default } from "@/navigation/MainTabs";
