import { type ComponentType, type PropsWithChildren, useState } from 'react';
import { useIsOffline } from '../../api/ConnectionProvider';
import { Card, IconButton, type IconName } from '../../components';
import { colors } from '../../constants/theme';

export interface EditorProps {
  /** The label of the button that opened the editor. */
  title: string;
  onClose(): void;
}

interface SettingsCardProps extends PropsWithChildren {
  title: string;
  action: { label: string; icon: IconName; disabled?: boolean };
  Editor: ComponentType<EditorProps>;
}

/** A card whose action opens `Editor`. Settings stay editable without a subscription. */
export function SettingsCard({ title, action, Editor, children }: SettingsCardProps) {
  const isOffline = useIsOffline();
  const [isEditing, setIsEditing] = useState(false);
  const button = (
    <IconButton
      {...action}
      color={colors.accent}
      disabled={isOffline || action.disabled}
      onPress={() => setIsEditing(true)}
    />
  );
  return (
    <Card title={title} action={button}>
      {children}
      {isEditing && <Editor title={action.label} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
