import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { splitPair, type Axis } from '@core/geo/typedCoordinates';
import { ChoiceRow } from '@ui/ChoiceRow';
import { TextField } from '@ui/TextField';
import { useFontScale } from '@ui/textScale';
import { GUTTER } from '@ui/theme';

import type { Draft, Form } from './draft';
import { faultTexts } from './faultTexts';

type Field = Axis | 'altitude';

interface Props {
  form: Form;
  /** True once a button was pressed: no fault is held back any more. */
  wasTried: boolean;
  onChange: (change: Draft) => void;
  onSubmit: () => void;
}

const NUMBER_ENTRY = {
  // iOS's number pads have no minus key. Android takes this as its full keyboard.
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'done',
} as const;

/** Faults that the next key may mend, as when only "-" has been typed. */
const HALF_TYPED = ['empty', 'unreadable', 'ambiguous'];

export function PositionFields({ form, wasTried, onChange, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const [typingIn, setTypingIn] = useState<Field | null>(null);
  const { typed, faults } = form;
  const errors = faultTexts(faults, typed.unit);

  function type(field: Field, text: string): void {
    setTypingIn(field);
    // A pair that is typed key by key stays in one field until the user leaves it.
    const isOneKey = text.slice(0, -1) === typed[field] || text === typed[field].slice(0, -1);
    onChange((field !== 'altitude' && !isOneKey && splitPair(text)) || { [field]: text });
  }

  function leave(field: Field): void {
    setTypingIn(null);
    const pair = field !== 'altitude' && splitPair(typed[field]);
    if (pair) onChange(pair);
  }

  function textField(field: Field): ReactElement {
    const isHeldBack = !wasTried && typingIn === field && HALF_TYPED.includes(faults[field] ?? '');
    return (
      <TextField
        {...NUMBER_ENTRY}
        label={t(`viewpoint.${field}`)}
        value={typed[field]}
        error={isHeldBack ? undefined : errors[field]}
        onChangeText={(text) => type(field, text)}
        onBlur={() => leave(field)}
        onSubmitEditing={onSubmit}
        style={[styles.field, { flexBasis: 120 * fontScale }]}
      />
    );
  }

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        {textField('lat')}
        {textField('lon')}
      </View>
      <View style={styles.row}>
        {textField('altitude')}
        <ChoiceRow
          label={t('viewpoint.unit')}
          value={typed.unit}
          choices={(['m', 'ft'] as const).map((value) => ({
            value,
            label: t(`viewpoint.units.${value}`),
          }))}
          onChange={(unit) => onChange({ unit })}
          style={[styles.field, styles.unit]}
        />
      </View>
      <ChoiceRow
        hideLabel
        label={t('viewpoint.reference')}
        value={typed.altitudeRef}
        choices={(['agl', 'msl'] as const).map((value) => ({
          value,
          label: t(`viewpoint.references.${value}`),
        }))}
        onChange={(altitudeRef) => onChange({ altitudeRef })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: GUTTER },
  field: { flexGrow: 1, flexShrink: 1 },
  unit: { flexBasis: 120 },
});
