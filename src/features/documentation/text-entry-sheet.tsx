import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { useConfirm } from '@/components/confirm';
import { Sheet } from '@/components/sheet';
import { FormTextField } from '@/components/text-field';
import { useAction } from '@/components/use-action';

export interface TextEntrySheetProps {
  title: string;
  label: string;
  hint: string;
  submitLabel: string;
  initialText?: string;
  /** The sheet closes when this resolves. */
  onSubmit(text: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for one required text, such as a reason. */
export function TextEntrySheet({
  title,
  label,
  hint,
  submitLabel,
  initialText = '',
  onSubmit,
  onClose,
}: TextEntrySheetProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(z.object({ text: z.string().trim().min(1, t('common.required')) })),
    defaultValues: { text: initialText },
  });
  const submission = useAction((text: string) => onSubmit(text).then(onClose), { showsErrorInPlace: true });

  async function requestClose() {
    const canClose =
      getValues('text') === initialText ||
      (await confirm({
        title: t('common.discardInputTitle'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={() => void requestClose()}
      footer={
        <Button
          label={submitLabel}
          isLoading={submission.isRunning}
          onPress={() => void handleSubmit(({ text }) => submission.run(text))()}
          className="flex-1"
        />
      }
    >
      <FormTextField control={control} name="text" label={label} hint={hint} multiline />
      <ErrorBanner error={submission.error} />
    </Sheet>
  );
}
