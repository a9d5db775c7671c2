// Ionicons leave their strokes to a style sheet, which a mask can't see, so those classes become attributes.
const withStrokes = (icon) =>
  icon.replace(/class='([^']*)'/g, (_, names) =>
    [
      names.includes('fill-none') ? "fill='none'" : '',
      names.includes('fill-none') || names.includes('stroke-width') ? "stroke='black'" : '',
      names.includes('stroke-width') ? "stroke-width='36'" : '',
    ].join(' '),
  );

/** An icon from `ionicons/icons`, in the colour of the text around it. */
export function Icon({ icon, size = 18 }) {
  const style = { width: size, height: size, maskImage: `url("${withStrokes(icon)}")` };
  return <span aria-hidden className="icon" style={style} />;
}
