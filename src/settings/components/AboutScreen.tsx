import Constants from "expo-constants";
import EmptyState from "@/ui/EmptyState";
import Row from "@/ui/Row";
import ScrollScreen from "@/ui/ScrollScreen";
import Section from "@/ui/Section";

export default function AboutScreen() {
  return (
    <ScrollScreen>
      <EmptyState title="Neritic" message={`Version ${Constants.expoConfig?.version}`} />
      <Section title="What is sent">
        <Row
          badge={{ icon: "server", color: "accent" }}
          title="To your team’s server"
          subtitle="The buoys, sources, limits and notes that you enter. FTP passwords are stored there, encrypted, and never on this phone."
        />
        <Row
          badge={{ icon: "map", color: "accent" }}
          title="To Google Maps"
          subtitle="Requests for the map area on screen, with the device and usage data that Google’s map component collects. No readings or buoy names."
        />
      </Section>
      <Section
        title="What is never sent"
        footer="Positions and estimates help you find a buoy. Don’t rely on them for navigation."
      >
        <Row
          badge={{ icon: "locate", color: "success" }}
          title="Your location"
          subtitle="It’s used on this phone only, to center the map and to measure the way to a buoy."
        />
        <Row
          badge={{ icon: "key", color: "success" }}
          title="Personal data"
          subtitle="Neritic has no accounts, analytics, ads or crash reporting."
        />
      </Section>
    </ScrollScreen>
  );
}
