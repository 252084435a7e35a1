import { useEvent } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import type { Lesson } from '@/lib/learn/lessons';
import { Card } from '@/ui/Card';

const BUFFERING_TIMEOUT_MS = 10_000;

interface VideoPlayerProps {
  lesson: Lesson;
  url: string;
  /** Called when the stream fails, or buffers for longer than BUFFERING_TIMEOUT_MS. */
  onFailure: () => void;
}

export function VideoPlayer({ lesson, url, onFailure }: VideoPlayerProps): ReactNode {
  const isFocused = useIsFocused();
  const player = useVideoPlayer({ uri: url, useCaching: false }, (newPlayer) => {
    // The videos are silent, so they need not interrupt the baker's music.
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const handleFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (isFocused) player.play();
    else player.pause();
  }, [isFocused, player]);

  useEffect(() => {
    if (status === 'error') handleFailure();
    if (status !== 'loading') return undefined;
    const timeout = setTimeout(() => handleFailure(), BUFFERING_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [status]);

  return (
    <Card style={styles.frame}>
      <VideoView
        player={player}
        aria-label={lesson.title}
        fullscreenOptions={{ enable: true }}
        // Android's default SurfaceView is not clipped by rounded corners.
        surfaceType="textureView"
        style={{ width: '100%', aspectRatio: lesson.aspectRatio }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0, overflow: 'hidden' },
});
