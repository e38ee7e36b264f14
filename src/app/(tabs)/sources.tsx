export { default } from "@/sourcesTab/components/SourcesScreen";
