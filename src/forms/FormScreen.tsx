import { Stack } from "expo-router";
import type { ReactNode } from "react";
import FormScrollView from "@/forms/FormScrollView";
import type { FormActions } from "@/forms/useFormActions";
import HeaderButton from "@/ui/HeaderButton";

type Props = { actions: FormActions; children: ReactNode };

export default function FormScreen({ actions, children }: Props) {
  return (
    <FormScrollView failure={actions.failure}>
      <Stack.Screen
        options={{
          headerRight: () => (
            <HeaderButton
              label="Save"
              isPrimary
              isBusy={actions.isBusy}
              onPress={actions.submitForm}
            />
          ),
        }}
      />
      {children}
    </FormScrollView>
  );
}
