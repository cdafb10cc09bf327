paths:
  /stats:
    get:
      operationId: getPersonalStats
      summary: Get the user's record and totals in each sport
      description: A period beyond the plan's window is refused with `plan_required`.
      parameters:
        - $ref: '#/components/parameters/StatsPeriod'
      responses:
        '200':
          description: The user's stats.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PersonalStats' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /groups/{groupId}/stats:
    get:
      operationId: getGroupStats
      summary: Get every player's totals in one sport
      description: Refused with `plan_required` below Captain, except for the example group.
      parameters:
        - $ref: './common.yaml#/components/parameters/GroupId'
        - $ref: '#/components/parameters/StatsPeriod'
        - name: sport
          in: query
          description: The default is the sport with the most matches in the period.
          schema: { $ref: './common.yaml#/components/schemas/Sport' }
      responses:
        '200':
          description: The group's stats.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupStats' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /groups/{groupId}/analytics:
    get:
      operationId: getGroupAnalytics
      summary: Get the attendance and collection of the latest played games
      description: Refused with `plan_required` below Club, except for the example group.
      parameters:
        - $ref: './common.yaml#/components/parameters/GroupId'
        - name: gameCount
          in: query
          description: The default is 8.
          schema: { type: integer, minimum: 1, maximum: 12 }
      responses:
        '200':
          description: The games, oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [playedGames]
                properties:
                  playedGames:
                    { type: array, items: { $ref: '#/components/schemas/AnalyticsGame' } }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  parameters:
    StatsPeriod:
      name: period
      in: query
      description: The default is the longest period that the plan allows.
      schema: { $ref: '#/components/schemas/StatsPeriod' }

  schemas:
    StatsPeriod:
      description: The last 30, 90 or 365 days, or all time.
      type: string
      enum: [month, quarter, year, all_time]
    Counters:
      description: Counts by name, such as `matchCount`, `winCount`, `runs` or `goalCount`.
      type: object
      additionalProperties: { type: integer }
    PersonalStats:
      type: object
      required: [period, recentResults, sports]
      properties:
        period: { $ref: '#/components/schemas/StatsPeriod' }
        recentResults:
          description: The last five results, latest first.
          type: array
          items: { type: string, enum: [won, lost, drawn] }
        sports:
          description: The most played sport is first.
          type: array
          items:
            type: object
            required: [sport, totals, recentFigures]
            properties:
              sport: { $ref: './common.yaml#/components/schemas/Sport' }
              totals: { $ref: '#/components/schemas/Counters' }
              recentFigures:
                description: The figures of the last ten matches, oldest first.
                type: array
                items: { $ref: '#/components/schemas/Counters' }
    GroupStats:
      type: object
      required: [sport, sports, players]
      properties:
        sport: { $ref: './common.yaml#/components/schemas/Sport' }
        sports:
          description: The sports played in the period, most played first.
          type: array
          items:
            type: object
            required: [sport, matchCount]
            properties:
              sport: { $ref: './common.yaml#/components/schemas/Sport' }
              matchCount: { type: integer }
        players:
          description: Each player's sums of the counters that the sport's leaderboards use.
          type: array
          items:
            type: object
            required: [membershipId]
            properties:
              membershipId: { $ref: './common.yaml#/components/schemas/Id' }
            additionalProperties: { type: integer }
    AnalyticsGame:
      type: object
      required:
        [id, startsAt, playerCap, attendeeIds, collectedPaise, pendingPaise, pendingShareCount]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        startsAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        playerCap: { type: [integer, 'null'] }
        attendeeIds: { type: array, items: { $ref: './common.yaml#/components/schemas/Id' } }
        collectedPaise: { type: integer, description: Includes the collector's own share. }
        pendingPaise: { type: integer, description: Owed or awaiting confirmation. }
        pendingShareCount: { type: integer }
