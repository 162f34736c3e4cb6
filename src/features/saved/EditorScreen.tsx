import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DestructiveSheet, Screen } from '../../components/ui';

interface EditorScreenProps {
  title: string;
  /** Leaving the screen then asks for confirmation. */
  hasChanges: boolean;
  /** Returns whether the input was valid and saved, which closes the screen. */
  onSave: () => boolean;
  children: ReactNode;
}

/** The scaffold of a form: a pinned Save button and a guard against losing changes. */
export function EditorScreen({
  title,
  hasChanges,
  onSave,
  children,
}: EditorScreenProps): ReactElement {
  const { t } = useTranslation('saved');
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  // The screen closes one render after the save, once the guard above is released.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={<Button label={t('save')} disabled={isSaved} onPress={() => setIsSaved(onSave())} />}
    >
      {children}
      <DestructiveSheet
        visible={blockedAction !== undefined}
        title={t('discardTitle')}
        message={t('discardMessage')}
        actionLabel={t('discard')}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(undefined)}
      />
    </Screen>
  );
}
