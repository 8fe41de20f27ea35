// Property names make up over a third of a list of trips, so each set of names is stored once.

const ARRAY_TAG = -1;

export interface PackedValue {
  /** The property names of each kind of object in `root`. */
  shapes: string[][];
  /** An object is `[index in shapes, ...values]`, and an array is `[ARRAY_TAG, ...items]`. */
  root: unknown;
}

export function packValue(value: unknown): PackedValue {
  const shapes: string[][] = [];
  const shapeIndexes = new Map<string, number>();

  function getShapeIndex(names: string[]): number {
    const signature = JSON.stringify(names);
    const index = shapeIndexes.get(signature) ?? shapes.push(names) - 1;
    shapeIndexes.set(signature, index);
    return index;
  }

  function packNode(node: unknown): unknown {
    if (typeof node !== 'object' || node === null) return node;
    if (Array.isArray(node)) return [ARRAY_TAG, ...node.map(packNode)];
    const properties = node as Record<string, unknown>;
    const names = Object.keys(properties).filter((name) => properties[name] !== undefined);
    return [getShapeIndex(names), ...names.map((name) => packNode(properties[name]))];
  }

  return { shapes, root: packNode(value) };
}

export function unpackValue({ shapes, root }: PackedValue): unknown {
  function unpackNode(node: unknown): unknown {
    if (!Array.isArray(node)) return node;
    if (node[0] === ARRAY_TAG) return node.slice(1).map(unpackNode);
    const names = shapes[node[0]];
    if (!names) throw new Error(`No shape exists at index=${node[0]}`);
    // This runs for every cached object at start-up, where Object.fromEntries would allocate an array per property.
    const properties: Record<string, unknown> = {};
    names.forEach((name, index) => (properties[name] = unpackNode(node[index + 1])));
    return properties;
  }

  return unpackNode(root);
}
