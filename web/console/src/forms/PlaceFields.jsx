// An address with suggestions, and its position: from a suggestion, a pin dropped on the map, or typed coordinates.
import { Autocomplete, Group, NumberInput, Stack, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { colors } from '@route-manager/core/tokens';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useGet, useOrg } from '../api/queries.js';
import { MapView } from '../map/MapView.jsx';
import { placeValues, typedPosition, withTypedNumber } from './values.js';

const LEVELS = { house: 'House', interpolated: 'Between known houses', street: 'Street only' };
const HINTS = {
  none: 'Choose a suggestion, or click the map to drop a pin.',
  saved: 'Click the map to move the pin.',
  house: 'The pin is on this house.',
  interpolated: 'The pin is estimated from the houses on either side. Click the map to move it.',
  street: 'The pin is only on the street. Click the map where the door is.',
  pin: 'The pin was placed by hand.',
};
const sixPlaces = (degrees) => Number(degrees.toFixed(6));

function useSuggestions(typed) {
  const [q] = useDebouncedValue(typed.trim(), 120);
  const enabled = q.length >= 3;
  const query = useGet('/addresses', { q }, { enabled, placeholderData: keepPreviousData });
  const found = enabled ? (query.data?.suggestions ?? []) : [];
  const addressOf = ({ label, level }) => (level === 'street' ? withTypedNumber(label, typed) : label);
  const byAddress = new Map();
  for (const one of found) if (!byAddress.has(addressOf(one))) byAddress.set(addressOf(one), one);
  return { byAddress, error: query.error };
}

export function PlaceFields({ form, label = 'Address', mapHeight = 260, disabled }) {
  const { depot } = useOrg();
  const { address, placedBy } = form.values;
  const { lat, lng } = typedPosition(form.values);
  const [typed, setTyped] = useState('');
  const suggestions = useSuggestions(typed);
  const placedAddress = useRef(address);
  const [framing, setFraming] = useState(0);

  const isPlaced = lat !== '' && lng !== '' && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  const points = useMemo(
    () => (isPlaced ? [{ lat, lng, kind: 'pin', color: colors.brand }] : []),
    [isPlaced, lat, lng],
  );

  function type(text) {
    setTyped(text);
    form.setFieldValue('address', text);
    // Another address must not keep this one's position, though a flat or a floor may follow a comma.
    const isSameHouse = `${text},`.startsWith(`${placedAddress.current},`);
    if (!isSameHouse && placedBy !== 'pin') form.setValues(placeValues({ address: text }));
  }

  function choose(chosen) {
    const { level, ...position } = suggestions.byAddress.get(chosen);
    placedAddress.current = chosen;
    form.setValues({ address: chosen, lat: sixPlaces(position.lat), lng: sixPlaces(position.lng), placedBy: level });
    setFraming(framing + 1);
  }

  function coordinate(name, title) {
    const { onChange, ...props } = form.field(name, title);
    const change = (value, { source } = {}) => {
      onChange(value);
      if (source !== 'prop') form.setFieldValue('placedBy', 'pin');
    };
    return (
      <NumberInput {...props} size="xs" disabled={disabled} onChange={change} onBlur={() => setFraming(framing + 1)} />
    );
  }

  return (
    <Stack gap="xs">
      <Autocomplete
        {...form.field('address', label)}
        autoComplete="off"
        disabled={disabled}
        description={suggestions.error ? `No suggestions. ${suggestions.error.message}` : HINTS[placedBy]}
        data={[...suggestions.byAddress.keys()]}
        comboboxProps={{ shadow: 'md', offset: 2 }}
        filter={({ options }) => options}
        onChange={type}
        onOptionSubmit={choose}
        renderOption={({ option }) => (
          <Group justify="space-between" wrap="nowrap" w="100%">
            {suggestions.byAddress.get(option.value)?.label}
            <Text span size="xs" c="dimmed" flex="none">
              {LEVELS[suggestions.byAddress.get(option.value)?.level]}
            </Text>
          </Group>
        )}
      />
      <MapView
        label="Map for the pin"
        height={mapHeight}
        points={points}
        frame={
          isPlaced ? { key: framing, around: points } : { key: framing, around: depot ? [depot] : [], maxZoom: 13 }
        }
        onPick={
          disabled
            ? undefined
            : (at) => form.setValues({ lat: sixPlaces(at.lat), lng: sixPlaces(at.lng), placedBy: 'pin' })
        }
      />
      <Group grow gap="xs" align="start">
        {coordinate('lat', 'Latitude')}
        {coordinate('lng', 'Longitude')}
      </Group>
    </Stack>
  );
}
