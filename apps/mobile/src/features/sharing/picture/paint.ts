import type {
  Drawing,
  Font,
  Measure,
  Picture,
  Shape
} from '@/features/sharing/picture/picture.types';
import { FONT_FILES, TYPEFACES } from '@/theme/typefaces';
import {
  loadData,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkParagraph,
  type SkTypefaceFontProvider
} from '@shopify/react-native-skia';

const UNBROKEN = 100_000;

async function loadFonts(): Promise<SkTypefaceFontProvider> {
  const fonts = Skia.TypefaceFontProvider.Make();

  await Promise.all(
    Object.entries(FONT_FILES).map(async ([family, file]) => {
      const typeface = await loadData(file, data =>
        Skia.Typeface.MakeFreeTypeFaceFromData(data)
      );

      fonts.registerFont(typeface!, family);
    })
  );

  return fonts;
}

/** Unlike plain text, a paragraph takes emoji and other scripts from the phone's fonts. */
function lineOf(
  fonts: SkTypefaceFontProvider,
  text: string,
  { size, weight, color = 'black' }: Font & { color?: string }
): SkParagraph {
  const line = Skia.ParagraphBuilder.Make({ maxLines: 1 }, fonts)
    .pushStyle({
      color: Skia.Color(color),
      fontFamilies: [TYPEFACES[weight]],
      fontSize: size
    })
    .addText(text)
    .build();

  line.layout(UNBROKEN);

  return line;
}

function draw(
  canvas: SkCanvas,
  fonts: SkTypefaceFontProvider,
  shape: Shape
): void {
  if (shape.kind === 'text') {
    const line = lineOf(fonts, shape.text, shape);

    return line.paint(canvas, 0, -(line.getLineMetrics()[0]?.baseline ?? 0));
  }

  const ink = Skia.Paint();

  ink.setColor(Skia.Color(shape.color));

  if (shape.kind === 'box') {
    const box = Skia.XYWHRect(0, 0, shape.width, shape.height);

    return canvas.drawRRect(Skia.RRectXY(box, shape.radius, shape.radius), ink);
  }

  if (shape.stroke) {
    ink.setStyle(PaintStyle.Stroke);
    ink.setStrokeWidth(shape.stroke);
    ink.setStrokeCap(StrokeCap.Round);
    ink.setStrokeJoin(StrokeJoin.Round);
  }

  canvas.scale(shape.scale, shape.scale);
  canvas.drawPath(Skia.Path.MakeFromSVGString(shape.outline)!, ink);
}

export async function paint(
  layOut: (measure: Measure) => Drawing
): Promise<Picture> {
  const fonts = await loadFonts();
  const { width, height, shapes } = layOut((text, font) =>
    lineOf(fonts, text, font).getLongestLine()
  );
  const surface = Skia.Surface.Make(width, height)!;
  const canvas = surface.getCanvas();

  for (const shape of shapes) {
    canvas.save();
    canvas.translate(shape.x, shape.y);
    draw(canvas, fonts, shape);
    canvas.restore();
  }

  const image = surface.makeImageSnapshot();

  return {
    png: new Uint8Array(image.encodeToBytes()),
    uri: `data:image/png;base64,${image.encodeToBase64()}`,
    aspectRatio: width / height
  };
}
