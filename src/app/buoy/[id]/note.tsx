import { useLocalSearchParams } from "expo-router";
import AnnotationForm from "@/annotations/components/AnnotationForm";
import BuoyLoader from "@/buoys/components/BuoyLoader";

export default function NoteRoute() {
  const { noteId, from, to } = useLocalSearchParams<{
    noteId?: string;
    from?: string;
    to?: string;
  }>();
  return (
    <BuoyLoader>
      {(buoy) => (
        <AnnotationForm buoyId={buoy.id} annotationId={noteId} startAt={from} endAt={to} />
      )}
    </BuoyLoader>
  );
}
