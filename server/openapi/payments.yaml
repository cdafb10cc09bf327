paths:
  /payments:
    parameters:
      - $ref: './common.yaml#/components/parameters/IdempotencyKey'
    post:
      operationId: recordPayments
      summary: Claim (payer), or mark paid, waive or refund (collector or captain)
      description: |
        Atomic across games. A record is merged into a payment of the same kind and payer that is
        missing from its `knownPaymentIds`. Refused with `payment_forbidden`, `payer_is_collector`
        or `too_many_payments`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [transferId, status, payments]
              properties:
                transferId: { $ref: './common.yaml#/components/schemas/Id' }
                status: { type: string, enum: [claimed, paid, waived] }
                payments:
                  type: array
                  minItems: 1
                  maxItems: 500
                  items: { $ref: '#/components/schemas/PaymentRecord' }
      responses:
        '200': { $ref: '#/components/responses/PaymentResult' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    patch:
      operationId: reviewPayments
      summary: Confirm, reject or undo payments (collector or captain)
      description: |
        Atomic across games. A payer can reject their own claim. Refused with `payment_conflict`
        when someone has already made the opposite decision.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [action, payments]
              properties:
                action: { type: string, enum: [confirm, reject, undo] }
                payments:
                  type: array
                  minItems: 1
                  maxItems: 500
                  items:
                    type: object
                    additionalProperties: false
                    required: [id, gameId]
                    properties:
                      id: { $ref: './common.yaml#/components/schemas/Id' }
                      gameId: { $ref: './common.yaml#/components/schemas/Id' }
      responses:
        '200': { $ref: '#/components/responses/PaymentResult' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /games/{gameId}/settlements:
    parameters:
      - $ref: './common.yaml#/components/parameters/GameId'
      - $ref: './common.yaml#/components/parameters/IdempotencyKey'
    post:
      operationId: settleDifference
      summary: Move kept shares to the current split (collector or captain)
      description: A settlement applies while `settledPaise` is that person's part of the split.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [settlements]
              properties:
                settlements:
                  type: array
                  maxItems: 500
                  items:
                    type: object
                    additionalProperties: false
                    required: [membershipId, settledPaise]
                    properties:
                      membershipId: { $ref: './common.yaml#/components/schemas/Id' }
                      settledPaise: { $ref: './common.yaml#/components/schemas/AmountPaise' }
      responses:
        '200': { $ref: '#/components/responses/PaymentResult' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /games/{gameId}/payment-requests:
    parameters:
      - $ref: './common.yaml#/components/parameters/GameId'
      - $ref: './common.yaml#/components/parameters/IdempotencyKey'
    post:
      operationId: requestPayments
      summary: Notify payers of what they owe (collector or captain)
      description: Skips guests, and anyone who was asked for the same amount in the last hour.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [membershipIds]
              properties:
                membershipIds:
                  type: array
                  maxItems: 500
                  items: { $ref: './common.yaml#/components/schemas/Id' }
      responses:
        '200': { $ref: '#/components/responses/PaymentResult' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /games/{gameId}/pay-links/{membershipId}:
    parameters:
      - $ref: './common.yaml#/components/parameters/GameId'
      - $ref: './common.yaml#/components/parameters/MembershipId'
    put:
      operationId: createPayLink
      summary: Publish the pay page of one share and return its `url` (collector or captain)
      responses:
        '200': { $ref: '#/components/responses/PaymentResult' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    delete:
      operationId: revokePayLink
      summary: Revoke the pay page of one share (collector or captain)
      responses:
        '200': { $ref: '#/components/responses/PaymentResult' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    GamePayments:
      type: object
      required: [payments]
      properties:
        payments:
          type: array
          items: { $ref: '#/components/schemas/Payment' }
        shareDetails:
          description: By membership id, for the shares that have any of these values.
          type: object
          additionalProperties:
            type: object
            additionalProperties: false
            required: [settledPaise, reminderCount, hasPayLink]
            properties:
              settledPaise: { type: [integer, 'null'] }
              reminderCount: { type: integer }
              hasPayLink: { type: boolean }
    Payment:
      type: object
      additionalProperties: false
      required:
        [id, transferId, membershipId, amountPaise, status, wasClaimed, mergedIds, createdAt]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        transferId: { $ref: './common.yaml#/components/schemas/Id' }
        membershipId: { $ref: './common.yaml#/components/schemas/Id' }
        amountPaise: { type: integer, description: Negative for a refund. It never changes. }
        status: { type: string, enum: [claimed, paid, waived, void] }
        wasClaimed: { type: boolean }
        mergedIds: { type: array, items: { $ref: './common.yaml#/components/schemas/Id' } }
        createdAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
    PaymentRecord:
      type: object
      additionalProperties: false
      required: [id, gameId, membershipId, amountPaise, knownPaymentIds]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        gameId: { $ref: './common.yaml#/components/schemas/Id' }
        membershipId: { $ref: './common.yaml#/components/schemas/Id' }
        amountPaise: { type: integer, minimum: -100000000, maximum: 100000000 }
        knownPaymentIds:
          description: The payer's payments in this game that the user saw, except void ones.
          type: array
          maxItems: 50
          items: { $ref: './common.yaml#/components/schemas/Id' }
    HomeDues: { $ref: './dues.yaml#/components/schemas/HomeDues' }

  responses:
    PaymentResult:
      description: The current game documents. An archived member gets `dueList` instead.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [games]
            properties:
              games: { type: array, items: { $ref: './games.yaml#/components/schemas/Game' } }
              dueList: { $ref: './dues.yaml#/components/schemas/DueList' }
              url: { type: string, description: Only from createPayLink. }
