import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { changeSettings, selectSettings, setVoiceOn } from '../../state/slices/settings';
import { SettingsGroup } from './SettingsGroup';
import { SwitchRow } from './SettingsRows';

export function GuidanceGroup(): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <SettingsGroup title="During a session">
      <SwitchRow
        icon="musical-notes"
        title="Sounds"
        description="Soft chimes over your music"
        isOn={settings.soundOn}
        onChange={(soundOn) => dispatch(changeSettings({ soundOn }))}
      />
      <SwitchRow
        icon="pulse"
        title="Haptics"
        description="Feel each change"
        isOn={settings.hapticsOn}
        onChange={(hapticsOn) => dispatch(changeSettings({ hapticsOn }))}
      />
      <SwitchRow
        icon="chatbubble-ellipses"
        title="Voice"
        description="Hear each move and its cue"
        isOn={settings.voiceOn}
        onChange={(voiceOn) => dispatch(setVoiceOn(voiceOn))}
      />
      <SwitchRow
        icon="volume-high"
        title="Play in silent mode"
        isOn={settings.playsInSilentMode}
        onChange={(playsInSilentMode) => dispatch(changeSettings({ playsInSilentMode }))}
      />
    </SettingsGroup>
  );
}
