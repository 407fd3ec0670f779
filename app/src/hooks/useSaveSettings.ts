import type { DeviceSettings } from '@jipkkachi/core';
import { useState } from 'react';
import { useAppDispatch } from '../store/hooks';
import { changeSettings } from '../store/userActions';

interface SettingsChange {
  isSaving: boolean;
  save(changes: Partial<DeviceSettings>): Promise<void>;
}

/** A setting changes on screen only once the server has it. */
export function useSaveSettings(): SettingsChange {
  const dispatch = useAppDispatch();
  const [isSaving, setSaving] = useState(false);
  return {
    isSaving,
    async save(changes) {
      setSaving(true);
      await dispatch(changeSettings(changes));
      setSaving(false);
    },
  };
}
