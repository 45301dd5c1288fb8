import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';

const SCROLL_MARGIN = 12;

const InvalidFieldsContext = createContext<Set<View> | undefined>(undefined);

/** The ref for a field's outer view, by which the enclosing form can scroll to its error. */
export function useInvalidFieldRef(isInvalid: boolean) {
  const invalidFields = useContext(InvalidFieldsContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current;
    if (!isInvalid || !view) return;
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [invalidFields, isInvalid]);
  return ref;
}

function measureOffset(field: View, content: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(content, (_x, y) => resolve(y)));
}

/** A form's body. Each time `submitCount` changes, it scrolls to the topmost invalid field. */
export function FormScrollView({
  submitCount,
  children,
}: PropsWithChildren<{ submitCount: number }>) {
  const { tw } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (!content || invalidFields.size === 0) return;
    void Promise.all([...invalidFields].map((field) => measureOffset(field, content))).then(
      (offsets) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...offsets) - SCROLL_MARGIN) }),
    );
  }, [invalidFields, submitCount]);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} style={tw`gap-5 px-5 pb-6 pt-1`}>
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </View>
    </ScrollView>
  );
}
