paths:
  /history:
    get:
      operationId: listHistory
      summary: List the matches of all the user's groups, latest first
      parameters:
        - name: sport
          in: query
          schema: { $ref: './common.yaml#/components/schemas/Sport' }
        - name: groupId
          in: query
          description: A group of which the user is not a member matches nothing.
          schema: { $ref: './common.yaml#/components/schemas/Id' }
        - $ref: './common.yaml#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of matches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HistoryPage' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    HistoryPage:
      type: object
      required: [matches, monthRecords, nextCursor]
      properties:
        matches: { type: array, items: { $ref: '#/components/schemas/HistoryMatch' } }
        monthRecords: { type: array, items: { $ref: '#/components/schemas/MonthRecord' } }
        nextCursor: { type: [string, 'null'] }
    HistoryMatch:
      type: object
      required:
        [
          id,
          ordinal,
          gameId,
          groupId,
          groupName,
          startsAt,
          sport,
          teamA,
          teamB,
          status,
          winner,
          resultText,
          scores,
          result,
        ]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        ordinal: { type: integer, description: Orders the matches that have the same `startsAt`. }
        gameId: { $ref: './common.yaml#/components/schemas/Id' }
        groupId: { $ref: './common.yaml#/components/schemas/Id' }
        groupName: { type: string }
        startsAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        sport: { $ref: './common.yaml#/components/schemas/Sport' }
        teamA: { type: string }
        teamB: { type: string }
        status: { type: string, enum: [live, completed] }
        winner: { type: [string, 'null'], enum: [A, B, draw, null] }
        resultText: { type: string }
        scores:
          type: object
          required: [A, B]
          properties:
            A: { $ref: './matches.yaml#/components/schemas/TeamScore' }
            B: { $ref: './matches.yaml#/components/schemas/TeamScore' }
        result:
          description: The user's own result. Null unless they played for exactly one side.
          type: [string, 'null']
          enum: [won, lost, drawn, null]
    MonthRecord:
      description: The user's results under the same filters in a whole month of the page.
      type: object
      required: [month, winCount, lossCount, drawCount]
      properties:
        month: { type: string, description: YYYY-MM in Asia/Kolkata. }
        winCount: { type: integer }
        lossCount: { type: integer }
        drawCount: { type: integer }
