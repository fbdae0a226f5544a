export function drawSvg(width: number, height: number, content: string): string {
  // Phones rasterize at the intrinsic size, so it is larger than the coordinate system.
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 4}" height="${height * 4}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

/** Fills the path `outline` with `color` and draws `decoration` clipped to it. */
export function drawClippedShape(outline: string, color: string, decoration: string): string {
  return `<clipPath id="shape"><path d="${outline}"/></clipPath>
    <path d="${outline}" fill="${color}"/>
    <g clip-path="url(#shape)">${decoration}</g>`;
}
