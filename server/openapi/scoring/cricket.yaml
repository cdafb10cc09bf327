components:
  schemas:
    Rules: { type: object, additionalProperties: false }
    Payloads: { type: object, additionalProperties: false }
