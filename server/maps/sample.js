// Picks a depot and deliverable addresses from any imported map, for the demo and the benchmarks.
const DEPOTS_TRIED = 5;

export async function pickSample({ scatter, legs }, count) {
  const places = await scatter(Math.ceil(count * 1.25) + 2 * DEPOTS_TRIED);
  for (const depot of places.slice(0, DEPOTS_TRIED)) {
    const others = places.filter((place) => place !== depot);
    const [out, back] = await Promise.all([
      legs(others.map((place) => [depot, place])),
      legs(others.map((place) => [place, depot])),
    ]);
    const linked = others.filter((_, i) => !out[i].estimated && !back[i].estimated);
    if (linked.length > others.length / 2) return { depot, addresses: linked.slice(0, count) };
  }
  // With no road data, every place is as good as another.
  return { depot: places[0], addresses: places.slice(1, count + 1) };
}
