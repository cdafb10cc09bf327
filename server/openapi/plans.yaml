paths:
  /usage:
    get:
      operationId: getUsage
      summary: Get the user's plan and this month's usage
      responses:
        '200':
          description: The user, and the usage of the groups that they own.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [user, usage]
                properties:
                  user: { $ref: './account.yaml#/components/schemas/User' }
                  usage: { $ref: '#/components/schemas/UsageMonth' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /usage/games:
    get:
      operationId: listCountedGames
      summary: List the start times of the games that count toward this month's quota
      responses:
        '200':
          description: The latest five, in ascending order.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [startTimes]
                properties:
                  startTimes:
                    type: array
                    maxItems: 5
                    items: { $ref: './common.yaml#/components/schemas/Timestamp' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /purchases:
    post:
      operationId: redeemReceipt
      summary: Record a purchased or restored plan
      description: |
        Refused with `receipt_rejected`, or with `receipt_already_used` if another account holds the
        receipt. An expired or lower purchase leaves the plan unchanged.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [receipt]
              properties:
                receipt: { type: string, minLength: 1, maxLength: 100000 }
      responses:
        '200': { $ref: './account.yaml#/components/responses/UserResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    UsageMonth:
      type: object
      additionalProperties: false
      required: [month, gamesCreated, bonusUsed]
      properties:
        month: { type: string, description: YYYY-MM in Asia/Kolkata. }
        gamesCreated: { type: integer, description: Includes the bonus game. }
        bonusUsed: { type: boolean }
