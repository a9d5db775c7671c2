// An address with suggestions, and its position: from a suggestion, a pin dropped on the map, or typed coordinates.
import { Anchor, Autocomplete, Group, Stack, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { colors } from '@route-manager/core/tokens';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { api } from '../api/http.js';
import { useAction, useGet, useOrg } from '../api/queries.js';
import { MapView } from '../map/MapView.jsx';
import { NumberField } from './Form.jsx';
import { placeValues, typedPosition, withTypedNumber } from './values.js';

const LEVELS = { pin: 'Pin', house: 'House', interpolated: 'Between known houses', street: 'Street only' };
const HINTS = {
  none: 'Choose a suggestion, or click the map to drop a pin.',
  saved: 'Click the map to move the pin.',
  house: 'The pin is on this house.',
  interpolated: 'The pin is estimated from the houses on either side. Click the map to move it.',
  street: 'The pin is only on the street. Click the map where the door is.',
  pin: 'The pin was placed by hand.',
};
const OFFERED = 3;
const sixPlaces = (degrees) => Number(degrees.toFixed(6));

function useSuggestions(typed) {
  const [q] = useDebouncedValue(typed.trim(), 120);
  const enabled = q.length >= 3;
  const query = useGet('/addresses', { q }, { enabled, placeholderData: keepPreviousData });
  const found = enabled ? (query.data?.suggestions ?? []) : [];
  const addressOf = ({ label, level }) => (level === 'street' ? withTypedNumber(label, typed) : label);
  const byAddress = new Map();
  // A house can be spelt just as its pin is, and must still be there to choose.
  const valueOf = (one) => addressOf(one) + (one.level === 'pin' ? ' ' : '');
  for (const one of found) if (!byAddress.has(valueOf(one))) byAddress.set(valueOf(one), one);
  const pin = found.find(({ level, label }) => level === 'pin' && label === typed.trim());
  return { found, byAddress, pin, error: query.error };
}

const Offer = ({ lead, children, ...props }) => (
  <Text size="xs" c="dimmed">
    {lead}{' '}
    <Anchor component="button" type="button" inherit ta="left" underline="always" {...props}>
      {children}
    </Anchor>
  </Text>
);

export function PlaceFields({ form, label = 'Address', mapHeight = 260, disabled }) {
  const { depot } = useOrg();
  const { address, placedBy } = form.values;
  const { lat, lng } = typedPosition(form.values);
  const suggestions = useSuggestions(address);
  const placedAddress = useRef(address);
  const [framing, setFraming] = useState(0);
  const [isTyped, setIsTyped] = useState(false);
  const [lostPin, setLostPin] = useState(null);

  const isPlaced = lat !== '' && lng !== '' && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  const points = useMemo(
    () => (isPlaced ? [{ lat, lng, kind: 'pin', color: colors.brand }] : []),
    [isPlaced, lat, lng],
  );

  function putPin(at, by, text = address) {
    placedAddress.current = text;
    form.setValues({ address: text, lat: sixPlaces(at.lat), lng: sixPlaces(at.lng), placedBy: by });
    form.clearFieldError('address');
  }

  function choose(suggestion, text) {
    putPin(suggestion, suggestion.level, text);
    setFraming(framing + 1);
  }

  function type(text) {
    setIsTyped(true);
    form.setFieldValue('address', text);
    // Another address must not keep this one's position, though a flat or a floor may follow a comma.
    if (`${text.trim()},`.startsWith(`${placedAddress.current.trim()},`)) return;
    if (isPlaced && placedBy === 'pin') setLostPin({ lat, lng });
    form.setValues(placeValues({ address: text }));
  }

  const forget = useAction((pin) => api.delete(`/pins?${new URLSearchParams({ address: pin.label })}`), {
    onSuccess: (_reply, pin) => pin.lat === lat && pin.lng === lng && form.setValues(placeValues({ address })),
  });

  function coordinate(name, title) {
    const { onChange, ...props } = form.field(name, title);
    const change = (value) => {
      placedAddress.current = address;
      onChange(value);
      form.setFieldValue('placedBy', 'pin');
    };
    return (
      <NumberField {...props} size="xs" disabled={disabled} onChange={change} onBlur={() => setFraming(framing + 1)} />
    );
  }

  // With no pin the map follows the likeliest suggestion, and dropping one leaves the map where it is.
  const [likeliest] = suggestions.found;
  const frame = {
    key: `${framing} ${likeliest?.lat} ${likeliest?.lng}`,
    ...(isPlaced || likeliest
      ? { around: isPlaced ? points : [likeliest] }
      : { around: depot ? [depot] : [], maxZoom: 13 }),
  };

  return (
    <Stack gap="xs">
      <Autocomplete
        {...form.field('address', label)}
        disabled={disabled}
        description={suggestions.error ? `No suggestions. ${suggestions.error.message}` : HINTS[placedBy]}
        inputWrapperOrder={['label', 'description', 'error', 'input']}
        openOnFocus={false}
        errorProps={{ mb: 4 }}
        data={[...suggestions.byAddress.keys()]}
        comboboxProps={{ offset: 2 }}
        filter={({ options }) => options}
        onChange={type}
        onOptionSubmit={(chosen) => choose(suggestions.byAddress.get(chosen), chosen)}
        renderOption={({ option }) => (
          <Group justify="space-between" wrap="nowrap" w="100%">
            {suggestions.byAddress.get(option.value)?.label}
            <Text span size="xs" c="dimmed" flex="none">
              {LEVELS[suggestions.byAddress.get(option.value)?.level]}
            </Text>
          </Group>
        )}
      />
      {!isTyped &&
        form.getInitialValues().placedBy === 'none' &&
        suggestions.found.slice(0, OFFERED).map((one, i) => (
          <Offer key={i} lead={`${LEVELS[one.level]}:`} onClick={() => choose(one)}>
            {one.label}
          </Offer>
        ))}
      {lostPin && !isPlaced && (
        <Offer
          lead="The pin was taken off, since the address changed."
          onClick={() => choose({ ...lostPin, level: 'pin' })}
        >
          Put it back
        </Offer>
      )}
      {suggestions.pin && !disabled && (
        <Offer lead="A pin is remembered for this address." onClick={() => forget.mutate(suggestions.pin)}>
          Forget the pin
        </Offer>
      )}
      <MapView
        label="Map for the pin"
        height={mapHeight}
        points={points}
        frame={frame}
        onPick={disabled ? undefined : (at) => putPin(at, 'pin')}
      />
      <Group grow gap="xs" align="start">
        {coordinate('lat', 'Latitude')}
        {coordinate('lng', 'Longitude')}
      </Group>
    </Stack>
  );
}
