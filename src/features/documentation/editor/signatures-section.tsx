import { useTranslation } from 'react-i18next';

import type { Signature } from '@/api/schema';
import { ListGroup } from '@/components/card';
import { useConfirm } from '@/components/confirm';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { useAction } from '@/components/use-action';
import { useSession } from '@/session/session-context';

import { voidSignature } from '../mutations';
import type { EntrySignatures } from '../queries';
import { renderSignatureRows } from '../signature/signature-rows';

export function SignaturesSection({ signatures, onSign }: { signatures: EntrySignatures; onSign(): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const confirm = useConfirm();
  const isSigned = signatures.valid.length + signatures.inherited.length > 0;

  const voiding = useAction(async (signature: Signature) => {
    const isConfirmed = await confirm({
      title: t('documentation.signature.voidTitle'),
      message: t('documentation.signature.voidMessage'),
      confirmLabel: t('documentation.signature.void'),
      isDestructive: true,
    });
    if (isConfirmed) await voidSignature(session, signature);
  });

  return (
    <ListGroup>
      {renderSignatureRows(signatures, voiding.run)}
      <ListItem
        title={t(isSigned ? 'documentation.signature.addAnother' : 'documentation.signature.sign')}
        subtitle={isSigned ? undefined : t('documentation.signature.none')}
        leading={<IconTile icon="pencil" />}
        onPress={onSign}
      />
    </ListGroup>
  );
}
