import SourceForm from "@/sources/components/SourceForm";
import SourceLoader from "@/sources/components/SourceLoader";

export default function EditSourceRoute() {
  return <SourceLoader>{(source) => <SourceForm source={source} />}</SourceLoader>;
}
