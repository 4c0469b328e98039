import {Button} from '../controls/button';
import {Text} from '../controls/text';
import {Sheet, useCloseSheet} from './sheet';

/**
 * Payload: `{title, message, confirmLabel, cancelLabel?, isDestructive?}`.
 * Resolves to true if confirmed.
 */
export function ConfirmationSheet({payload}) {
  const closeSheet = useCloseSheet();
  const footer = (
    <>
      <Button
        label={payload.confirmLabel}
        variant={payload.isDestructive ? 'danger' : 'primary'}
        onPress={() => closeSheet(true)}
      />
      <Button
        label={payload.cancelLabel ?? 'Cancel'}
        variant="secondary"
        onPress={() => closeSheet()}
      />
    </>
  );
  return (
    <Sheet title={payload.title} footer={footer}>
      <Text tone="textSecondary">{payload.message}</Text>
    </Sheet>
  );
}
