import { useEffect, useRef, type ReactNode } from "react";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import FailureNotice from "@/connection/FailureNotice";
import type { FormActions } from "@/forms/useFormActions";
import { useScrollContentStyle } from "@/ui/layout";

/** Leaves room for the focused field's error message above the keyboard. */
const KEYBOARD_CLEARANCE = 56;

type Props = { failure: FormActions["failure"]; children: ReactNode };

export default function FormScrollView({ failure, children }: Props) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    if (failure) scrollRef.current?.scrollTo({ y: 0 });
  }, [failure]);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={useScrollContentStyle()}
    >
      {failure && <FailureNotice {...failure} />}
      {children}
    </KeyboardAwareScrollView>
  );
}
