import { useState, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/text';
import { useColors } from '@/theme/theme-provider';

import {
  extendStroke,
  formatPath,
  getCanvasScale,
  getCanvasViewBox,
  startStroke,
  toViewBoxPoint,
  VIEW_BOX,
  type Point,
  type Stroke,
} from '../rules/signature-path';

const STROKE_WIDTH = 2.5;

interface SignatureCanvasProps {
  /** In view box coordinates, so that a change of size or orientation leaves them as they are. */
  strokes: Stroke[];
  onChange: Dispatch<SetStateAction<Stroke[]>>;
  /** What the signer confirms, below the line. */
  statement: string;
}

export function SignatureCanvas({ strokes, onChange, statement }: SignatureCanvasProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [size, setSize] = useState(VIEW_BOX);
  // A closing keyboard moves the canvas and would distort a stroke, so the first tap only closes it.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const scale = getCanvasScale(size, strokes);

  function addPoint(add: typeof startStroke, position: Point) {
    const point = toViewBoxPoint(position, size, scale);
    onChange((current) => add(current, point));
  }

  // Activating without any distance keeps the page from scrolling under the finger.
  const drawGesture = Gesture.Pan()
    .enabled(!isKeyboardVisible)
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .withTestId('signature-gesture')
    .onBegin((event) => addPoint(startStroke, event))
    .onUpdate((event) => addPoint(extendStroke, event));

  return (
    <GestureDetector gesture={drawGesture}>
      <View
        collapsable={false}
        role="img"
        accessible
        aria-label={`${t('documentation.signature.canvas')} ${statement}`}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setSize({ width: layout.width, height: layout.height })
        }
        className="min-h-40 grow select-none overflow-hidden rounded-card border border-border bg-surface"
      >
        <View pointerEvents="none" className="flex-1 justify-end gap-2 px-6 pb-4">
          {strokes.length === 0 && (
            <Text color="foreground-muted">{t('documentation.signature.signHere')}</Text>
          )}
          <View className="h-px bg-border-strong" />
          <Text variant="caption" color="foreground-muted" className="text-center">
            {statement}
          </Text>
        </View>
        <View pointerEvents="none" className="absolute inset-0">
          <Svg width="100%" height="100%" viewBox={getCanvasViewBox(size, scale)}>
            {strokes.length > 0 && (
              <Path
                d={formatPath(strokes)}
                fill="none"
                stroke={colors.foreground}
                strokeWidth={STROKE_WIDTH / scale}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            )}
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}
