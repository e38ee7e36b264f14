import "@expo/metro-runtime";
import "./preview.css";
import { registerRootComponent } from "expo";
import AppRoot from "@/AppRoot";
import { browserServices } from "./standIns";

function Preview() {
  return <AppRoot services={browserServices} />;
}

registerRootComponent(Preview);
