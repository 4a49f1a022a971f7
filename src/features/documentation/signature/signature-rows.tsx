import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Signature } from '@/api/schema';
import { ListItem } from '@/components/list-item';
import { PendingMark, Pill } from '@/components/pill';
import type { Cached } from '@/database/read-records';
import { joinParts } from '@/i18n/format';
import { useColors } from '@/theme/theme-provider';

import type { EntrySignatures } from '../queries';
import { getBounds, parsePath } from '../rules/signature-path';

const IMAGE_SIZE = { width: 96, height: 40 };
const STROKE_WIDTH = 1.3;

/** Crops the view box to what was drawn. */
function SignatureImage({ svgPath }: { svgPath: string }) {
  const { x, y, width, height } = useMemo(() => getBounds(parsePath(svgPath)), [svgPath]);
  const strokeWidth = STROKE_WIDTH * Math.max(width / IMAGE_SIZE.width, height / IMAGE_SIZE.height);
  return (
    <Svg
      {...IMAGE_SIZE}
      aria-hidden
      viewBox={`${x - strokeWidth} ${y - strokeWidth} ${width + 2 * strokeWidth} ${height + 2 * strokeWidth}`}
    >
      <Path
        d={svgPath}
        fill="none"
        stroke={useColors().foreground}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface SignatureRowProps {
  signature: Cached<'signature'>;
  state: keyof EntrySignatures;
  onPress?(): void;
}

function SignatureRow({ signature, state, onPress }: SignatureRowProps) {
  const { t } = useTranslation();
  return (
    <ListItem
      title={signature.signerName}
      subtitle={joinParts(
        t(`documentation.signature.roles.${signature.signerRole}`),
        state !== 'voided' && t(`documentation.signature.scopes.${signature.signatureScope}`),
        state === 'inherited' && t('documentation.signature.inherited'),
      )}
      trailing={
        <View className="flex-row items-center gap-1.5">
          {signature.isPending && <PendingMark />}
          {state === 'voided' ? (
            <Pill label={t('documentation.signature.voided')} />
          ) : (
            <SignatureImage svgPath={signature.svgPath} />
          )}
        </View>
      }
      onPress={onPress}
    />
  );
}

/** Returns the rows as a list, so that a ListGroup divides them. `onPressValid` applies to the entry's own valid signatures. */
export function renderSignatureRows(
  signatures: EntrySignatures,
  onPressValid?: (signature: Signature) => void,
) {
  return (['inherited', 'valid', 'voided'] as const).flatMap((state) =>
    signatures[state].map((signature) => (
      <SignatureRow
        key={signature.id}
        signature={signature}
        state={state}
        onPress={state === 'valid' && onPressValid ? () => onPressValid(signature) : undefined}
      />
    )),
  );
}
