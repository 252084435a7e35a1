import { Image } from 'expo-image';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { t } from '@/i18n/i18n';
import type { Lesson } from '@/lib/learn/lessons';
import { calculateZoomedOffset, MAX_ZOOM, MIN_ZOOM, type Point, ZOOM_STEP } from '@/lib/learn/zoom';
import { clamp } from '@/lib/math';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Layout';
import { Footer } from '@/ui/screen/Footer';
import { StackHeader } from '@/ui/screen/Header';
import { ScreenFrame } from '@/ui/screen/ScreenFrame';

import { PinchArea } from './PinchArea';

/** Has no title, because the image starts with its own. */
function ViewerHeader(): ReactNode {
  return (
    <StackHeader>
      <Row>
        <Badge tone="timer" icon="checkmark" label={t('learn.lesson.stored')} />
      </Row>
    </StackHeader>
  );
}

interface InfographicViewerProps {
  lesson: Lesson;
  uri: string;
  onShowText: () => void;
}

/** Zooming resizes the image inside two scroll views, because only iOS has a zooming one. */
export function InfographicViewer({ lesson, uri, onShowText }: InfographicViewerProps): ReactNode {
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const verticalScrollRef = useRef<ScrollView>(null);
  const horizontalScrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef<Point>({ x: 0, y: 0 });
  // Applied once the content has its new size; an earlier scroll would stop at the old edge.
  const targetOffsetRef = useRef<Point>({ x: 0, y: 0 });

  const viewportCenter = { x: viewport.width / 2, y: viewport.height / 2 };
  const imageWidth = viewport.width * zoom;

  function changeZoom(requestedZoom: number, focalPoint: Point): void {
    const nextZoom = clamp(requestedZoom, MIN_ZOOM, MAX_ZOOM);
    targetOffsetRef.current = calculateZoomedOffset(offsetRef.current, focalPoint, nextZoom / zoom);
    setZoom(nextZoom);
  }

  function handleContentSizeChange(): void {
    const { x, y } = targetOffsetRef.current;
    horizontalScrollRef.current?.scrollTo({ x, animated: false });
    verticalScrollRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScreenFrame header={<ViewerHeader />}>
      <PinchArea zoom={zoom} onPinchEnd={changeZoom}>
        <ScrollView
          ref={verticalScrollRef}
          scrollEventThrottle={16}
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
          onScroll={({ nativeEvent }) => (offsetRef.current.y = nativeEvent.contentOffset.y)}
          onContentSizeChange={handleContentSizeChange}
        >
          <ScrollView
            ref={horizontalScrollRef}
            horizontal
            bounces={false}
            tabIndex={0}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => (offsetRef.current.x = nativeEvent.contentOffset.x)}
          >
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={t('learn.lesson.pictureLabel', { title: lesson.title })}
              allowDownscaling={false}
              // MediaCache holds the only copy, so deleting the baker's data leaves none.
              cachePolicy="none"
              style={{ width: imageWidth, height: imageWidth / lesson.aspectRatio }}
            />
          </ScrollView>
        </ScrollView>
      </PinchArea>
      <Footer>
        <Row>
          <IconButton
            icon="remove"
            label={t('learn.lesson.zoomOut')}
            isRepeatable
            isDisabled={zoom === MIN_ZOOM}
            onPress={() => changeZoom(zoom - ZOOM_STEP, viewportCenter)}
          />
          <Button flex={1} size="minimum" label={t('learn.lesson.showText')} onPress={onShowText} />
          <IconButton
            icon="add"
            label={t('learn.lesson.zoomIn')}
            isRepeatable
            isDisabled={zoom === MAX_ZOOM}
            onPress={() => changeZoom(zoom + ZOOM_STEP, viewportCenter)}
          />
        </Row>
      </Footer>
    </ScreenFrame>
  );
}
