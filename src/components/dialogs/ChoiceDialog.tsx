import type { ReactNode } from 'react';
import type { ChoiceRequest } from '../../stores/Dialogs';
import { AlertCard, Button } from '../ui';
import type { ButtonVariant } from '../ui/buttonVariants';

function getOptionVariant(isMainAction: boolean, isDestructive = false): ButtonVariant {
  if (isMainAction) {
    return isDestructive ? 'destructive' : 'primary';
  }
  return isDestructive ? 'destructiveTinted' : 'secondary';
}

interface Props {
  request: ChoiceRequest;
  onChoose(value: string | null): void;
}

export function ChoiceDialog({ request, onChoose }: Props): ReactNode {
  const { title, message, icon, details, options, cancelLabel = 'Cancel' } = request;
  return (
    <AlertCard
      title={title}
      message={message}
      icon={icon}
      tone={options[0]?.isDestructive ? 'error' : 'primary'}
      onDismiss={() => onChoose(null)}
      buttons={
        <>
          {options.map(({ value, label, isDestructive }, index) => (
            <Button
              key={value}
              label={label}
              variant={getOptionVariant(index === 0, isDestructive)}
              onPress={() => onChoose(value)}
            />
          ))}
          <Button label={cancelLabel} onPress={() => onChoose(null)} />
        </>
      }
    >
      {details}
    </AlertCard>
  );
}
