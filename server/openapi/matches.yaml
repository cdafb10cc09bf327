paths: {}

components:
  schemas:
    GameMatches:
      type: object
      required: [matches]
      properties:
        matches: { type: array, items: { type: object } }
