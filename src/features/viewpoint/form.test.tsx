import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import '@lib/i18n';

import { readForm } from './draft';
import { PositionFields } from './PositionFields';

const BASE = { lat: 39.73921234, lon: -104.99031234, altitudeM: 1000.4, altitudeRef: 'msl' };

function Form() {
  const [draft, setDraft] = useState({});
  return (
    <PositionFields
      form={readForm(BASE, draft, 'metric')}
      wasTried={false}
      onChange={(change) => setDraft({ ...draft, ...change })}
      onSubmit={() => {}}
    />
  );
}

const field = (label) => screen.getByLabelText(label);

it('keeps the exact values of fields that are left alone', () => {
  expect(readForm(BASE, { unit: 'ft' }, 'metric')).toMatchObject({
    typed: { lat: '39.73921', altitude: '3282' },
    position: BASE,
    isChanged: false,
  });
});

it('reads a typed altitude in the unit that is picked afterwards', () => {
  const { position } = readForm(BASE, { altitude: '35,000', unit: 'ft' }, 'metric');
  expect(position).toEqual({ ...BASE, altitudeM: 10668 });
});

it('asks for a keyboard that has a minus key', () => {
  render(<Form />);
  expect(field('Longitude').props.keyboardType).toBe('numbers-and-punctuation');
});

it('lets a pair be typed key by key, and spreads it when the field is left', () => {
  render(<Form />);
  const text = '47.6, -122.3';
  for (let length = 0; length <= text.length; length++) {
    fireEvent.changeText(field('Latitude'), text.slice(0, length));
    expect(field('Latitude')).toHaveDisplayValue(text.slice(0, length), {
      exact: true,
      normalizer: String,
    });
    expect(screen.queryByRole('alert')).toBeNull();
  }
  fireEvent(field('Latitude'), 'blur');
  expect(field('Latitude')).toHaveDisplayValue('47.6');
  expect(field('Longitude')).toHaveDisplayValue('-122.3');
});

it('holds back the fault of half-typed text until the field is left', () => {
  render(<Form />);
  fireEvent.changeText(field('Longitude'), '-');
  expect(screen.queryByRole('alert')).toBeNull();
  fireEvent(field('Longitude'), 'blur');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Write the longitude like/);
});
