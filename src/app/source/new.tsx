export { default } from "@/sources/components/SourceForm";
