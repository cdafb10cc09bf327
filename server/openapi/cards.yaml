paths:
  /matches/{matchId}/player-of-match:
    parameters:
      - $ref: './common.yaml#/components/parameters/MatchId'
    put:
      operationId: setPlayerOfMatch
      summary: Pick the Player of the Match of a finished match (captain)
      description: Picking another player removes the posted card.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [membershipId]
              properties:
                membershipId: { $ref: './common.yaml#/components/schemas/Id' }
      responses:
        '200': { $ref: './games.yaml#/components/responses/GameResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /matches/{matchId}/post:
    parameters:
      - $ref: './common.yaml#/components/parameters/MatchId'
    put:
      operationId: postMatch
      summary: Share a finished match to its group, with or without a card (member)
      description: Only a captain can replace a posted card.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                mediaId:
                  description: A card that this user uploaded for this match.
                  $ref: './common.yaml#/components/schemas/Id'
      responses:
        '200': { $ref: './games.yaml#/components/responses/GameResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /media:
    post:
      operationId: uploadMedia
      summary: Upload the image of a match card (member)
      parameters:
        - name: matchId
          in: query
          required: true
          schema: { $ref: './common.yaml#/components/schemas/Id' }
      requestBody:
        description: At most 5 MB and 10 megapixels.
        required: true
        content:
          image/png:
            schema: { type: string, format: binary, maxLength: 5000000 }
          image/jpeg:
            schema: { type: string, format: binary, maxLength: 5000000 }
      responses:
        '200':
          description: The stored image.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [id, url]
                properties:
                  id: { $ref: './common.yaml#/components/schemas/Id' }
                  url: { $ref: '#/components/schemas/MediaUrl' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    MediaUrl:
      description: The address of a JPEG, relative to the server's.
      type: string
    MatchPost:
      description: Null until the match is shared to its group.
      type: [object, 'null']
      additionalProperties: false
      required: [authorId, card]
      properties:
        authorId: { type: string, description: The membership that shared it. }
        card:
          type: [object, 'null']
          additionalProperties: false
          required: [mediaId, url, summary]
          properties:
            mediaId: { $ref: './common.yaml#/components/schemas/Id' }
            url: { $ref: '#/components/schemas/MediaUrl' }
            summary: { type: string, description: The player's figures when it was posted. }
