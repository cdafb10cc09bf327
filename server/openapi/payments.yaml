paths: {}

components:
  schemas:
    GamePayments:
      type: object
      required: [payments]
      properties:
        payments: { type: array, items: { type: object } }
