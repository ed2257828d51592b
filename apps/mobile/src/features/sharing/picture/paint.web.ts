import type {
  Drawing,
  Font,
  Measure,
  Picture,
  Shape
} from '@/features/sharing/picture/picture.types';
import { TYPEFACES } from '@/theme/typefaces';

// CanvasKit cannot reach the system's fonts, so Skia would draw emoji and other
// scripts as boxes here.

function fontOf({ size, weight }: Font): string {
  return `${size}px "${TYPEFACES[weight]}", system-ui, sans-serif`;
}

function draw(context: CanvasRenderingContext2D, shape: Shape): void {
  context.fillStyle = context.strokeStyle = shape.color;

  if (shape.kind === 'text') {
    context.font = fontOf(shape);

    return context.fillText(shape.text, 0, 0);
  }

  if (shape.kind === 'box') {
    context.beginPath();
    context.roundRect(0, 0, shape.width, shape.height, shape.radius);

    return context.fill();
  }

  context.scale(shape.scale, shape.scale);

  if (shape.stroke) {
    context.lineWidth = shape.stroke;
    context.lineCap = context.lineJoin = 'round';
    context.stroke(new Path2D(shape.outline));
  } else {
    context.fill(new Path2D(shape.outline));
  }
}

export async function paint(
  layOut: (measure: Measure) => Drawing
): Promise<Picture> {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d')!;

  await Promise.all(
    Object.values(TYPEFACES).map(name => document.fonts.load(`1px "${name}"`))
  );

  const { width, height, shapes } = layOut((text, font) => {
    context.font = fontOf(font);

    return context.measureText(text).width;
  });

  canvas.width = width;
  canvas.height = height;

  for (const shape of shapes) {
    context.save();
    context.translate(shape.x, shape.y);
    draw(context, shape);
    context.restore();
  }

  const uri = canvas.toDataURL('image/png');

  return {
    png: Uint8Array.from(atob(uri.split(',')[1]!), byte => byte.charCodeAt(0)),
    uri,
    aspectRatio: width / height
  };
}
