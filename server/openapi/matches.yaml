paths:
  /games/{gameId}/matches:
    parameters:
      - $ref: './common.yaml#/components/parameters/GameId'
    post:
      operationId: createMatch
      summary: Add a match to a game and take its scoring lock (captain)
      description: A scheduled game becomes live.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [id, sport, teamA, teamB, players, rulesJson, enteredLive, installationId]
              properties:
                id: { $ref: './common.yaml#/components/schemas/Id' }
                sport: { $ref: './common.yaml#/components/schemas/Sport' }
                teamA: { $ref: './common.yaml#/components/schemas/Name' }
                teamB: { $ref: './common.yaml#/components/schemas/Name' }
                players: { $ref: '#/components/schemas/MatchPlayers' }
                rulesJson: { $ref: '#/components/schemas/MatchRules' }
                enteredLive: { type: boolean }
                installationId: { $ref: './common.yaml#/components/schemas/Id' }
      responses:
        '200': { $ref: './games.yaml#/components/responses/GameResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /games/{gameId}/matches/{matchId}:
    parameters:
      - $ref: './common.yaml#/components/parameters/GameId'
      - $ref: './common.yaml#/components/parameters/MatchId'
    delete:
      operationId: deleteMatch
      summary: Delete a match with its events (captain)
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: './games.yaml#/components/responses/GameResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /groups/{groupId}/match-defaults:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
    get:
      operationId: getMatchDefaults
      summary: Get the group's last match of a sport, and each player's record in its last 30
      parameters:
        - name: sport
          in: query
          required: true
          schema: { $ref: './common.yaml#/components/schemas/Sport' }
      responses:
        '200':
          description: The defaults of the next match.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MatchDefaults' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /matches/{matchId}/events:
    parameters:
      - $ref: './common.yaml#/components/parameters/MatchId'
    get:
      operationId: getMatchLog
      summary: Get a match's events and its game
      parameters:
        - $ref: '#/components/parameters/AfterSeq'
      responses:
        '200': { $ref: '#/components/responses/MatchLogResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: appendMatchEvents
      summary: Append a contiguous batch of events, atomically (lock holder)
      description: |
        Events that are already stored succeed, whoever holds the lock. Status 409 is
        `scoring_locked`, `sequence_gap` (resend from `details.expectedSeq`), `sequence_conflict`
        (the log has other events at or before this position) or `event_limit_reached`.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [installationId, events]
              properties:
                installationId: { $ref: './common.yaml#/components/schemas/Id' }
                previousEventId:
                  description: If present, the id that the event before the batch must have.
                  $ref: './common.yaml#/components/schemas/Id'
                events:
                  type: array
                  minItems: 1
                  maxItems: 100
                  items: { $ref: '#/components/schemas/MatchEvent' }
      responses:
        '200': { $ref: '#/components/responses/MatchLogResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /matches/{matchId}/handover:
    parameters:
      - $ref: './common.yaml#/components/parameters/MatchId'
    post:
      operationId: handOverScoring
      summary: Give the scoring lock to a member (lock holder)
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [membershipId, installationId]
              properties:
                membershipId: { $ref: './common.yaml#/components/schemas/Id' }
                installationId: { $ref: './common.yaml#/components/schemas/Id' }
      responses:
        '200': { $ref: './games.yaml#/components/responses/GameResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /matches/{matchId}/takeover:
    parameters:
      - $ref: './common.yaml#/components/parameters/MatchId'
    post:
      operationId: takeOverScoring
      summary: Take the scoring lock from another phone (captain)
      parameters:
        - $ref: '#/components/parameters/AfterSeq'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [installationId]
              properties:
                installationId: { $ref: './common.yaml#/components/schemas/Id' }
      responses:
        '200': { $ref: '#/components/responses/MatchLogResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /matches/{matchId}/live-link:
    parameters:
      - $ref: './common.yaml#/components/parameters/MatchId'
    put:
      operationId: createLiveLink
      summary: Get the address of the match's public page, creating it if needed (captain)
      responses:
        '200':
          description: The link and the current game document.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [game, url]
                properties:
                  game: { $ref: './games.yaml#/components/schemas/Game' }
                  url: { type: string }
        default: { $ref: './common.yaml#/components/responses/Error' }
    delete:
      operationId: revokeLiveLink
      summary: Revoke the link to the match's public page (captain)
      responses:
        '200': { $ref: './games.yaml#/components/responses/GameResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    GameMatches:
      type: object
      required: [matches]
      properties:
        matches:
          description: Oldest first.
          type: array
          items: { $ref: '#/components/schemas/Match' }
    Match:
      type: object
      additionalProperties: false
      required:
        [
          id,
          sport,
          teamA,
          teamB,
          players,
          rulesJson,
          enteredLive,
          playerOfMatchId,
          post,
          status,
          winner,
          resultText,
          scores,
          lastSeq,
          scorerId,
          scorerInstallationId,
          hasLiveLink,
          createdAt,
        ]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        sport: { $ref: './common.yaml#/components/schemas/Sport' }
        teamA: { type: string }
        teamB: { type: string }
        players: { $ref: '#/components/schemas/MatchPlayers' }
        rulesJson: { $ref: '#/components/schemas/MatchRules' }
        enteredLive: { type: boolean }
        playerOfMatchId: { type: [string, 'null'] }
        post: { $ref: './cards.yaml#/components/schemas/MatchPost' }
        status: { type: string, enum: [live, completed] }
        winner: { type: [string, 'null'], enum: [A, B, draw, null] }
        resultText: { type: string, description: Empty while the match is live. }
        scores:
          type: object
          required: [A, B]
          properties:
            A: { $ref: '#/components/schemas/TeamScore' }
            B: { $ref: '#/components/schemas/TeamScore' }
        lastSeq: { type: integer, description: The number of events in the log. }
        scorerId: { type: string, description: The membership that holds or last held the lock. }
        scorerInstallationId:
          description: Null when the match is finished, and after a handover until the next event.
          type: [string, 'null']
        hasLiveLink: { type: boolean }
        createdAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
    MatchPlayers:
      description: The starting players in batting order. A player can be in both teams.
      type: array
      minItems: 2
      maxItems: 300
      uniqueItems: true
      items: { $ref: './scoring/common.yaml#/components/schemas/Payloads/properties/player_added' }
    MatchRules:
      description: Must match `Rules` in the file of the sport's engine, under `scoring/`.
      type: object
      additionalProperties: true
      maxProperties: 30
    TeamScore:
      type: object
      required: [text, detail]
      properties:
        text: { type: string }
        detail: { type: [string, 'null'] }
    MatchEvent:
      type: object
      additionalProperties: false
      required: [id, seq, version, type, payload, occurredAt]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        seq: { type: integer, minimum: 1, maximum: 10000 }
        version: { type: integer, enum: [1] }
        type: { type: string, maxLength: 40 }
        payload:
          description: Must match `Payloads[type]` in the engine's file or in `scoring/common.yaml`.
          type: object
          additionalProperties: true
          maxProperties: 30
        occurredAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
    MatchDefaults:
      type: object
      additionalProperties: false
      required: [lastMatch, recordsById]
      properties:
        lastMatch:
          oneOf: [{ $ref: '#/components/schemas/Match' }, { type: 'null' }]
        recordsById:
          type: object
          additionalProperties:
            type: object
            required: [winCount, lossCount]
            properties:
              winCount: { type: integer }
              lossCount: { type: integer }

  parameters:
    AfterSeq:
      name: afterSeq
      in: query
      description: The response has only the events after this one.
      schema: { type: integer, minimum: 0, maximum: 10000 }

  responses:
    MatchLogResponse:
      description: The end of the match's log, and the game document at the same moment.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [game, matchLog]
            properties:
              game: { $ref: './games.yaml#/components/schemas/Game' }
              matchLog:
                type: object
                additionalProperties: false
                required: [id, gameId, events]
                properties:
                  id: { $ref: './common.yaml#/components/schemas/Id' }
                  gameId: { $ref: './common.yaml#/components/schemas/Id' }
                  events: { type: array, items: { $ref: '#/components/schemas/MatchEvent' } }
