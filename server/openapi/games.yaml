paths:
  /groups/{groupId}/games:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
    get:
      operationId: listGroupGames
      summary: List a group's games, latest start first
      parameters:
        - $ref: './common.yaml#/components/parameters/Cursor'
      responses:
        '200': { $ref: '#/components/responses/GamePage' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: createGame
      summary: Schedule a game, or record one that was played (captain)
      description: Refused with `plan_limit_reached` when the owner's monthly quota is spent.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewGame' }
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
    patch:
      operationId: updateGame
      summary: Change or move a game, but not its series (captain)
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GameChanges' }
      responses:
        '200': { $ref: '#/components/responses/GameResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /games/{gameId}/cancel:
    parameters:
      - $ref: './common.yaml#/components/parameters/GameId'
    post:
      operationId: cancelGame
      summary: Cancel a game, and create the next one of its series (captain)
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/GameResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /games/{gameId}/finish:
    parameters:
      - $ref: './common.yaml#/components/parameters/GameId'
    post:
      operationId: finishGame
      summary: Mark a game as completed, with or without matches (captain)
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/GameResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /games/{gameId}/series:
    parameters:
      - $ref: './common.yaml#/components/parameters/GameId'
    put:
      operationId: repeatGame
      summary: Repeat a game weekly, with its current fields as the series' defaults (captain)
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/GameResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    delete:
      operationId: stopRepeating
      summary: Stop a game's series and keep its existing games (captain)
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/GameResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /games/{gameId}/rsvps/{membershipId}:
    parameters:
      - $ref: './common.yaml#/components/parameters/GameId'
      - $ref: './common.yaml#/components/parameters/MembershipId'
    put:
      operationId: setRsvp
      summary: Reply for oneself or, as a captain, for another player
      description: A member's reply is refused with `rsvp_closed` from the start time.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RsvpChange' }
      responses:
        '200': { $ref: '#/components/responses/GameResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /games/{gameId}/attendance:
    parameters:
      - $ref: './common.yaml#/components/parameters/GameId'
    put:
      operationId: saveAttendance
      summary: Mark the listed players present and all others absent (captain)
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Attendance' }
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
          series,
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
        collectorUpiId:
          description: Null once the collector has deleted their account and nothing is owed.
          type: [string, 'null']
        createdBy: { $ref: './common.yaml#/components/schemas/Id' }
        rsvps:
          description: In reply order, which is also the order of the waitlist.
          type: array
          items: { $ref: '#/components/schemas/Rsvp' }
        sponsors: { $ref: '#/components/schemas/Sponsors' }
        series:
          description: Null unless the game belongs to a series that still repeats.
          type: [object, 'null']
          required: [weekday, isBlocked]
          properties:
            weekday: { type: integer, description: 0 is Sunday in Asia/Kolkata. }
            isBlocked: { type: boolean, description: Whether the plan refused the next game. }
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
      if: { properties: { mode: { const: fixed } } }
      then: { required: [amountPaise], properties: { amountPaise: { type: integer } } }
      else: { properties: { amountPaise: { type: 'null' } } }
    Sponsors: { type: array, maxItems: 150, items: { $ref: '#/components/schemas/Sponsor' } }
    Venue: { type: string, minLength: 1, maxLength: 120 }
    TotalCostPaise: { type: [integer, 'null'], minimum: 0, maximum: 100000000 }
    PlayerCap: { type: [integer, 'null'], minimum: 2, maximum: 150 }
    NewGame:
      description: The default collector is the owner, with the group's UPI ID.
      type: object
      additionalProperties: false
      required: [id, sport, venue, startsAt]
      dependentRequired: { collectorId: [collectorUpiId] }
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        sport: { $ref: './common.yaml#/components/schemas/Sport' }
        venue: { $ref: '#/components/schemas/Venue' }
        startsAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        totalCostPaise: { $ref: '#/components/schemas/TotalCostPaise' }
        playerCap: { $ref: '#/components/schemas/PlayerCap' }
        sponsors: { $ref: '#/components/schemas/Sponsors' }
        collectorId: { $ref: './common.yaml#/components/schemas/Id' }
        collectorUpiId: { $ref: './common.yaml#/components/schemas/UpiId' }
        isRepeating: { type: boolean }
        isBonus: { type: boolean, description: Whether the owner has watched the rewarded ad. }
    GameChanges:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        sport: { $ref: './common.yaml#/components/schemas/Sport' }
        venue: { $ref: '#/components/schemas/Venue' }
        startsAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        totalCostPaise: { $ref: '#/components/schemas/TotalCostPaise' }
        playerCap: { $ref: '#/components/schemas/PlayerCap' }
        sponsors: { $ref: '#/components/schemas/Sponsors' }
        collectorId: { $ref: './common.yaml#/components/schemas/Id' }
        collectorUpiId: { $ref: './common.yaml#/components/schemas/UpiId' }
    RsvpChange:
      type: object
      additionalProperties: false
      required: [response]
      properties:
        response: { type: string, enum: [going, not_going] }
    Attendance:
      type: object
      additionalProperties: false
      required: [attendeeIds]
      properties:
        attendeeIds:
          type: array
          maxItems: 300
          items: { $ref: './common.yaml#/components/schemas/Id' }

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
    GamePage:
      description: One page of game documents.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [games, nextCursor]
            properties:
              games: { type: array, items: { $ref: '#/components/schemas/Game' } }
              nextCursor: { type: [string, 'null'] }
