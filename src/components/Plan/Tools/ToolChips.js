import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { DEFAULT_OPENING_SIZES } from '../../../domain/project/entities.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { Chip } from '../../Common/index.js';
import { useEditorActions, useEditorContext } from '../usePlanEditor.js';
import ToolSettingsSheet from './ToolSettingsSheet.js';

const createDoorway = type => ({ type, ...DEFAULT_OPENING_SIZES[type] });

const WALL_OPTIONS = {
  settingName: 'wall',
  sizeNames: ['thickness', 'height'],
  variant: {
    isOn: ({ material }) => material === 'open',
    getChanges: isOn => ({ material: isOn ? 'open' : 'default' }),
  },
};

const OPTIONS_BY_TOOL = {
  wall: WALL_OPTIONS,
  room: WALL_OPTIONS,
  door: {
    settingName: 'door',
    sizeNames: ['width', 'height'],
    variant: {
      isOn: ({ type }) => type === 'passage',
      getChanges: isOn => createDoorway(isOn ? 'passage' : 'door'),
    },
  },
  window: { settingName: 'window', sizeNames: ['width', 'height'] },
};

export const hasToolChips = toolName => toolName in OPTIONS_BY_TOOL;

/** The size of what the tool draws, and the switch to its variant: an open side, a veranda or a passage. */
const ToolChips = ({ toolName }) => {
  const { t } = useTranslation();
  const { formatDimension, formatLength } = useFormatter();
  const { updateSettings } = useEditorActions();
  const [isEditing, setIsEditing] = useState(false);
  const { settingName, sizeNames, variant } = OPTIONS_BY_TOOL[toolName];
  const values = useEditorContext().settings[settingName];
  const size = `${formatDimension(values[sizeNames[0]])} × ${formatLength(values[sizeNames[1]])}`;
  // Beside the Room tool, a bare size would read as the room's.
  const sizeLabel =
    toolName === 'room'
      ? t('plan:roomWalls', { thickness: formatLength(values.thickness) })
      : size;
  const isVariantOn = variant?.isOn(values);

  return (
    <>
      <View style={styles.size}>
        <Chip
          icon="options-outline"
          label={sizeLabel}
          aria-label={`${t(`plan:settings.${settingName}`)}, ${size}`}
          onPress={() => setIsEditing(true)}
        />
      </View>
      {variant && (
        <Chip
          role="switch"
          aria-checked={isVariantOn}
          label={t(`plan:variants.${toolName}`)}
          isSelected={isVariantOn}
          onPress={() =>
            updateSettings(settingName, variant.getChanges(!isVariantOn))
          }
        />
      )}
      {isEditing && (
        <ToolSettingsSheet
          name={settingName}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  size: { flexShrink: 1 },
});

export default ToolChips;
