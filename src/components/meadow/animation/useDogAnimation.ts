import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { DogExpression } from '@/components/illustrations';
import { durationsMs } from '@/design';
import type { DogMood } from '@/domain/meadowCare';

import { sampleTrack } from './keyframes';
import {
  ACTIVITY_TIMELINES,
  MOOD_TIMELINES,
  TROT_TIMELINE,
  type DogActivity,
  type DogJoint,
} from './timelines';

const HOME_POSITION = { x: 0.5, y: 0.84 };
const WANDER_RANGE = { x: 0.18, y: 0.2 };
const WANDER_INTERVAL_MS = 7000;

/** One run of an activity. A new object restarts the animation. */
export interface ActivityRun {
  name: DogActivity;
}

export type DogPose = Record<DogJoint, number>;

function playLinearly(durationMs: number) {
  return withTiming(1, { duration: durationMs, easing: Easing.linear });
}

function useMoodProgress(mood: DogMood, isMoving: boolean) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(0);
    if (!isMoving) return;
    progress.set(withRepeat(playLinearly(MOOD_TIMELINES[mood].durationMs), -1));
    return () => cancelAnimation(progress);
  }, [mood, isMoving, progress]);
  return progress;
}

function useActivityProgress(run: ActivityRun | null, isMoving: boolean) {
  const progress = useSharedValue(0);
  const [face, setFace] = useState<{ run: ActivityRun; expression: DogExpression }>();
  useEffect(() => {
    progress.set(0);
    if (!run) return;
    const { durationMs, stillProgress, expressions } = ACTIVITY_TIMELINES[run.name];
    progress.set(isMoving ? playLinearly(durationMs) : stillProgress);
    const timerIds = expressions.map(([start, expression]) =>
      setTimeout(() => setFace({ run, expression }), start * durationMs),
    );
    return () => {
      cancelAnimation(progress);
      timerIds.forEach(clearTimeout);
    };
  }, [run, isMoving, progress]);
  return { progress, expression: face?.run === run ? face.expression : undefined };
}

function useWandering(isWandering: boolean, isCaredFor: boolean) {
  const x = useSharedValue(HOME_POSITION.x);
  const y = useSharedValue(HOME_POSITION.y);
  const trotProgress = useSharedValue(0);

  useEffect(() => {
    if (!isWandering) return;
    const intervalId = setInterval(() => {
      const timing = { duration: TROT_TIMELINE.durationMs };
      const direction = x.get() > HOME_POSITION.x ? -1 : 1;
      x.set(withTiming(HOME_POSITION.x + direction * WANDER_RANGE.x * Math.random(), timing));
      y.set(withTiming(HOME_POSITION.y - WANDER_RANGE.y * Math.random(), timing));
      trotProgress.set(0);
      trotProgress.set(playLinearly(timing.duration));
    }, WANDER_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isWandering, x, y, trotProgress]);

  useEffect(() => {
    if (!isCaredFor) return;
    x.set(withTiming(HOME_POSITION.x, { duration: durationsMs.slow }));
    y.set(withTiming(HOME_POSITION.y, { duration: durationsMs.slow }));
  }, [isCaredFor, x, y]);

  return { x, y, trotProgress };
}

/** Drives the dog's pose on the UI thread. Nothing moves while `isVisible` is false. */
export function useDogAnimation(mood: DogMood, run: ActivityRun | null, isVisible: boolean) {
  const isMotionReduced = useReducedMotion();
  const isMoving = isVisible && !isMotionReduced;
  const moodProgress = useMoodProgress(mood, isMoving && !run);
  const activity = useActivityProgress(run, isMoving);
  const isWandering = isMoving && !run && (mood === 'content' || mood === 'delighted');
  const { x, y, trotProgress } = useWandering(isWandering, run !== null && run.name !== 'pet');

  const timeline = run ? ACTIVITY_TIMELINES[run.name] : MOOD_TIMELINES[mood];
  const progress = run ? activity.progress : moodProgress;
  const joints = timeline.joints;
  const trotJoints = TROT_TIMELINE.joints;
  const pose = useDerivedValue((): DogPose => {
    const sampleJoint = (joint: DogJoint) =>
      sampleTrack(joints[joint], progress.get(), 0) +
      sampleTrack(trotJoints[joint], trotProgress.get(), 0);
    return {
      x: sampleJoint('x'),
      y: sampleJoint('y'),
      hop: sampleJoint('hop'),
      tilt: sampleJoint('tilt'),
      growth: sampleJoint('growth'),
      stretch: sampleJoint('stretch'),
      headY: sampleJoint('headY'),
      headTilt: sampleJoint('headTilt'),
      ears: sampleJoint('ears'),
      blink: sampleJoint('blink'),
      tail: sampleJoint('tail'),
      stride: sampleJoint('stride'),
      paws: sampleJoint('paws'),
      speechLift: sampleJoint('speechLift'),
    };
  });

  const expression = activity.expression ?? MOOD_TIMELINES[mood].expression;
  return { x, y, pose, progress, objects: timeline.objects, expression };
}
