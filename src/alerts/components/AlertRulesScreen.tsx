import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import GeofenceFields from "@/alerts/components/GeofenceFields";
import LimitRow from "@/alerts/components/LimitRow";
import { useAlertRules } from "@/alerts/hooks/useAlertRules";
import { buildAlertRules, getRulesFormDefaults, rulesFormSchema } from "@/alerts/rulesForm";
import type { AlertRules, Buoy } from "@/api/types";
import QueryFallback from "@/connection/QueryFallback";
import FormScreen from "@/forms/FormScreen";
import { useFormActions } from "@/forms/useFormActions";
import { NUMERIC_PARAMETER_NAMES } from "@/parameters/definitions";
import { useDeviceSettings } from "@/settings/deviceSettings";
import ScrollScreen from "@/ui/ScrollScreen";
import Section from "@/ui/Section";

type FormProps = { buoy: Buoy; rules: AlertRules; saveRules: (rules: AlertRules) => Promise<void> };

function AlertRulesForm({ buoy, rules, saveRules }: FormProps) {
  const settings = useDeviceSettings();
  const form = useForm({
    resolver: zodResolver(rulesFormSchema),
    defaultValues: getRulesFormDefaults(rules, buoy, settings),
  });
  const actions = useFormActions(form, (values) => saveRules(buildAlertRules(values, settings)));

  return (
    <FormScreen actions={actions}>
      <Section
        title="Alert when a value is outside"
        footer="Leave a field blank for no limit. For hypoxia, set the oxygen minimum to 2. Silence, low battery and health warnings always raise an alert."
      >
        {NUMERIC_PARAMETER_NAMES.map((param, index) => (
          <LimitRow key={param} control={form.control} param={param} index={index} />
        ))}
      </Section>
      <GeofenceFields control={form.control} />
    </FormScreen>
  );
}

export default function AlertRulesScreen({ buoy }: { buoy: Buoy }) {
  const { query, saveRules } = useAlertRules(buoy.id);
  if (query.data) return <AlertRulesForm buoy={buoy} rules={query.data} saveRules={saveRules} />;
  return (
    <ScrollScreen>
      <QueryFallback error={query.error} />
    </ScrollScreen>
  );
}
