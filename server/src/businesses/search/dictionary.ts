/** Gives each distinct text a consecutive id, which is its index in `values`. */
export class Dictionary<Value> {
  readonly values: Value[] = [];
  private readonly idsByText = new Map<string, number>();

  constructor(private readonly createValue: (text: string, id: number) => Value) {}

  findId(text: string): number | undefined {
    return this.idsByText.get(text);
  }

  getOrCreateId(text: string): number {
    let id = this.idsByText.get(text);
    if (id === undefined) {
      id = this.values.length;
      this.idsByText.set(text, id);
      this.values.push(this.createValue(text, id));
    }
    return id;
  }
}
