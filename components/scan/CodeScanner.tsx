import { type PropsWithChildren, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { getAdapters } from '@/adapters/registry';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/context/ThemeContext';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useCodeDetection } from '@/hooks/useCodeDetection';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ManualCodeForm } from './ManualCodeForm';
import { Viewfinder } from './Viewfinder';

interface CodeScannerProps {
  hint: string;
  isPending: boolean;
  /** Ignores the camera, such as while a result covers it. */
  isPaused?: boolean;
  /** Resolves to undefined when the code was refused. */
  onScan(code: string): Promise<object | undefined>;
}

/** The camera, or the reason why it is off, with typed entry. `children` show above the controls. */
export function CodeScanner({
  hint,
  isPending,
  isPaused = false,
  onScan,
  children,
}: PropsWithChildren<CodeScannerProps>) {
  const { tw } = useTheme();
  const isOnline = useIsOnline();
  const { permission, requestPermission } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const [typedCode, setTypedCode] = useState('');
  const handleDetectedCode = useCodeDetection(isPaused || isPending || isEntryOpen, onScan);

  async function submitTypedCode() {
    setIsEntryOpen(false);
    // A refused code stays in the field, to be corrected.
    if (await onScan(typedCode)) setTypedCode('');
  }

  function describeCameraProblem(): Omit<EmptyStateProps, 'icon'> | undefined {
    if (permission === 'blocked') {
      return {
        title: 'Camera access is off',
        message: 'To scan, open Settings and turn on Camera for Conclave. Or type the code below.',
        action: { label: 'Open Settings', onPress: getAdapters().camera.openSettings },
      };
    }
    if (permission !== 'granted') {
      return {
        title: 'Camera access is off',
        message: 'Allow the camera to scan badges and codes. Or type the code below.',
        action: { label: 'Allow camera', onPress: requestPermission },
      };
    }
    if (!hasCameraFailed) return undefined;
    return {
      title: "The camera didn't start",
      message: 'Close any other app that is using it. Or type the code below.',
      action: { label: 'Try again', onPress: () => setHasCameraFailed(false) },
    };
  }

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="tertiary"
        title="Scanning needs a connection"
        message="It resumes when you're back online. Your own badge still works."
      />
    );
  }
  if (!permission) return <View aria-busy style={tw`flex-1 rounded-t-[28px] bg-brand`} />;

  const cameraProblem = describeCameraProblem();
  const form = (
    <ManualCodeForm
      code={typedCode}
      onChange={setTypedCode}
      onSubmit={submitTypedCode}
      isPending={isPending}
    />
  );
  if (cameraProblem) {
    return (
      <ScrollView contentContainerStyle={tw`gap-3 px-5 pb-6`} keyboardShouldPersistTaps="handled">
        {children ?? (
          <EmptyState isCompact icon="camera-outline" tone="secondary" {...cameraProblem} />
        )}
        {form}
      </ScrollView>
    );
  }
  return (
    <>
      <Viewfinder
        hint={hint}
        isPending={isPending}
        onCodeDetected={handleDetectedCode}
        onError={() => setHasCameraFailed(true)}
        onEnterCode={() => setIsEntryOpen(true)}
      >
        {children}
      </Viewfinder>
      <Sheet title="Enter code" isOpen={isEntryOpen} onClose={() => setIsEntryOpen(false)}>
        {form}
      </Sheet>
    </>
  );
}
