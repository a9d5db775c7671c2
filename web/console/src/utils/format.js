const decimal = new Intl.NumberFormat('en', { maximumFractionDigits: 2 });

export const formatNumber = (value) => decimal.format(value);
export const formatKm = (km) => `${formatNumber(Math.round(km * 10) / 10)} km`;
export const countOf = (count, noun) => `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export function formatMinutes(minutes) {
  const whole = Math.round(minutes);
  return whole < 60 ? `${whole} min` : `${Math.floor(whole / 60)} h ${String(whole % 60).padStart(2, '0')} min`;
}
