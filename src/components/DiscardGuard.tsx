import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from './ConfirmationSheet';
import { Sheet } from './Sheet';

interface DiscardSheetProps {
  onConfirm(): void;
  onCancel(): void;
}

function DiscardSheet(props: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      {...props}
    />
  );
}

interface DiscardGuardProps {
  /** Must be false while the form is submitting, so that leaving after a save is not questioned. */
  hasUnsavedChanges: boolean;
}

/** Asks before the back button or gesture leaves a screen with unsaved input. */
export function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    setBlockedAction(data.action);
    // A sheet shows only on the focused screen.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
  });

  if (!blockedAction) return null;
  return (
    <DiscardSheet
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

/** A `Sheet` that asks before it closes with unsaved input. */
export function FormSheet({
  hasUnsavedChanges,
  onClose,
  children,
  ...sheetProps
}: ComponentProps<typeof Sheet> & DiscardGuardProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Sheet {...sheetProps} onClose={hasUnsavedChanges ? () => setIsAsking(true) : onClose}>
      {children}
      {isAsking && <DiscardSheet onConfirm={onClose} onCancel={() => setIsAsking(false)} />}
    </Sheet>
  );
}
