import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';
import { findActiveField, type Field } from '../domain/field';
import { listProfiles, resolveProfile, type CustomProfile, type Profile } from '../domain/profiles';
import type { Settings } from '../domain/settings';
import { getTierLimits, type TierLimits } from '../domain/tiers';
import type { Status } from '../store/createStores';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().stores.settings, (settings) => settings[key]);
}

export function useStatus<Key extends keyof Status>(key: Key): Status[Key] {
  return useStore(useRuntime().stores.status, (status) => status[key]);
}

export function useCurrentTime(): number {
  return useStatus('now');
}

export function useTierLimits(): TierLimits {
  return useStore(useRuntime().stores.settings, getTierLimits);
}

export function useFields(): Field[] {
  return useStore(useRuntime().stores.fields);
}

export function useActiveField(): Field | null {
  return findActiveField(useFields(), useSetting('activeFieldId'));
}

/** For a tab that is slow to render: it follows an edit in time slices, after the tap's own frame. */
export function useDeferredActiveField(): Field | null {
  return useDeferredValue(useActiveField());
}

export function useCustomProfiles(): CustomProfile[] {
  return useStore(useRuntime().stores.profiles);
}

export function useProfiles(): Profile[] {
  return listProfiles(useCustomProfiles());
}

export function useProfile(profileId: string): Profile {
  return resolveProfile(profileId, useCustomProfiles());
}
