paths:
  /groups/{groupId}/games:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
    post:
      operationId: createGame
      summary: Schedule a game (captain)
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [id, sport, venue, startsAt]
              properties:
                id: { $ref: './common.yaml#/components/schemas/Id' }
                sport: { $ref: './common.yaml#/components/schemas/Sport' }
                venue: { type: string, minLength: 1, maxLength: 120 }
                startsAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
                totalCostPaise: { type: [integer, 'null'], minimum: 0, maximum: 100000000 }
                playerCap: { type: [integer, 'null'], minimum: 2, maximum: 150 }
      responses:
        '200': { $ref: '#/components/responses/GameResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /games/{gameId}:
    parameters:
      - $ref: './common.yaml#/components/parameters/GameId'
    get:
      operationId: getGame
      summary: Get a game with its RSVPs, payments and match summaries
      responses:
        '200': { $ref: '#/components/responses/GameResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    Game:
      allOf:
        - $ref: '#/components/schemas/GameBooking'
        - $ref: './payments.yaml#/components/schemas/GamePayments'
        - $ref: './matches.yaml#/components/schemas/GameMatches'
    GameBooking:
      type: object
      required:
        [
          id,
          version,
          groupId,
          sport,
          venue,
          startsAt,
          totalCostPaise,
          status,
          playerCap,
          isAttendanceSaved,
          isBonus,
          collectorId,
          collectorUpiId,
          createdBy,
          rsvps,
          sponsors,
        ]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        version: { type: integer, description: Increases with every change to this document. }
        groupId: { $ref: './common.yaml#/components/schemas/Id' }
        sport: { $ref: './common.yaml#/components/schemas/Sport' }
        venue: { type: string }
        startsAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        totalCostPaise: { type: [integer, 'null'] }
        status: { type: string, enum: [scheduled, live, completed, cancelled] }
        playerCap: { type: [integer, 'null'] }
        isAttendanceSaved: { type: boolean }
        isBonus: { type: boolean }
        collectorId: { $ref: './common.yaml#/components/schemas/Id' }
        collectorUpiId: { type: string }
        createdBy: { $ref: './common.yaml#/components/schemas/Id' }
        rsvps:
          description: In reply order, which is also the order of the waitlist.
          type: array
          items: { $ref: '#/components/schemas/Rsvp' }
        sponsors: { type: array, items: { $ref: '#/components/schemas/Sponsor' } }
    Rsvp:
      type: object
      additionalProperties: false
      required: [membershipId, response, attended]
      properties:
        membershipId: { $ref: './common.yaml#/components/schemas/Id' }
        response: { type: [string, 'null'], enum: [going, not_going, null] }
        attended: { type: [boolean, 'null'] }
    Sponsor:
      type: object
      additionalProperties: false
      required: [membershipId, mode]
      properties:
        membershipId: { $ref: './common.yaml#/components/schemas/Id' }
        mode: { type: string, enum: [full, fixed] }
        amountPaise: { type: [integer, 'null'], minimum: 1, maximum: 100000000 }

  responses:
    GameResponse:
      description: The current game document.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [game]
            properties:
              game: { $ref: '#/components/schemas/Game' }
