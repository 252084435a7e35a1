// Replaces expo-video with a player whose status a test sets.
import { EventEmitter } from 'expo';
import { useState } from 'react';
import { View } from 'react-native';

function createFakePlayer(source, setUpPlayer) {
  const player = Object.assign(new EventEmitter(), {
    source,
    status: 'loading',
    playing: false,
    play: () => (player.playing = true),
    pause: () => (player.playing = false),
    setStatus(status) {
      player.status = status;
      player.emit('statusChange', { status });
    },
  });
  setUpPlayer(player);
  return player;
}

export function useVideoPlayer(source, setUpPlayer) {
  const [player] = useState(() => createFakePlayer(source, setUpPlayer));
  return player;
}

/** A test reads the player from this view's `player` prop. */
export const VideoView = View;
